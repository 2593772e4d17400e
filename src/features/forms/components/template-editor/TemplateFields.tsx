import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../../components/ui/Card';
import { FieldFrame } from '../../../../components/ui/FieldFrame';
import { FormInput } from '../../../../components/ui/FormInput';
import { SegmentedControl } from '../../../../components/ui/SegmentedControl';
import { SwitchRow } from '../../../../components/ui/SwitchRow';
import { FORM_KINDS } from '../../../../database/tables/forms';
import type { TemplateForm } from '../../templateFormSchema';

export function TemplateFields({ form }: { form: TemplateForm }): ReactNode {
    const { t } = useTranslation('forms');
    return (
        <Card gap="md">
            <FormInput form={form} name="title" label={t('editor.title')} />
            <FieldFrame label={t('editor.kind')}>
                <Controller
                    control={form.control}
                    name="kind"
                    render={({ field }) => (
                        <SegmentedControl
                            accessibilityLabel={t('editor.kind')}
                            options={FORM_KINDS.map((value) => ({
                                value,
                                label: t(`kinds.${value}`),
                            }))}
                            value={field.value}
                            onChange={field.onChange}
                        />
                    )}
                />
            </FieldFrame>
            <Controller
                control={form.control}
                name="isPreselected"
                render={({ field }) => (
                    <SwitchRow
                        title={t('editor.preselected')}
                        subtitle={t('editor.preselectedHint')}
                        isOn={field.value}
                        onChange={field.onChange}
                    />
                )}
            />
        </Card>
    );
}
