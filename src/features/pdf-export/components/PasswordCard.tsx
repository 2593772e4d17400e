import type { ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../../../designs/tokens';
import { PasswordInput } from '../../../components/ui/PasswordInput';
import { RowGroup } from '../../../components/ui/RowGroup';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { MIN_PASSWORD_LENGTH, type PrintOptions } from '../printOptions';

export function PasswordCard({ form }: { form: UseFormReturn<PrintOptions> }): ReactNode {
    const { t } = useTranslation('print');
    const isProtected = useWatch({ control: form.control, name: 'isProtected' });
    return (
        <RowGroup>
            <SwitchRow
                title={t('password.title')}
                subtitle={t('password.subtitle')}
                isOn={isProtected}
                onChange={(isOn) => form.setValue('isProtected', isOn)}
            />
            {isProtected && (
                <PasswordInput
                    form={form}
                    name="password"
                    label={t('password.label')}
                    hint={t('password.hint', { minLength: MIN_PASSWORD_LENGTH })}
                    autoComplete="off"
                    autoFocus={form.getValues('password') === ''}
                    enterKeyHint="done"
                    containerStyle={styles.field}
                />
            )}
        </RowGroup>
    );
}

const styles = StyleSheet.create({
    field: { paddingVertical: spacing.md },
});
