import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '../../src/components/ui/Button';
import { Card } from '../../src/components/ui/Card';
import { FieldFrame } from '../../src/components/ui/FieldFrame';
import { Row } from '../../src/components/ui/Flex';
import { FormInput } from '../../src/components/ui/FormInput';
import { useToast } from '../../src/components/ui/overlayContexts';
import type { ChartSymbol } from '../../src/features/chart/chartSymbol';
import { updateChartSymbol } from '../../src/features/chart/chartSymbolRepository';
import { CHART_TEXT_LIMIT, createChartTextSchema } from '../../src/features/chart/chartTextSchema';
import { ColorSwatches } from '../../src/features/chart/components/ColorSwatches';
import { SymbolGlyph } from '../../src/features/chart/components/SymbolGlyph';
import { useDataMutation } from '../../src/hooks/useDataMutation';
import { useUnsavedInput } from '../../src/hooks/useUnsavedInput';

interface SymbolFormProps {
    symbol: ChartSymbol;
    defaultSymbol: ChartSymbol;
    otherNames: string[];
    onSaved: () => void;
}

export function SymbolForm({
    symbol,
    defaultSymbol,
    otherNames,
    onSaved,
}: SymbolFormProps): ReactNode {
    const { t } = useTranslation(['chart', 'common']);
    const showToast = useToast();
    const nameSchema = createChartTextSchema({
        requiredMessage: t('symbols.nameRequired'),
        duplicates: { texts: otherNames, message: t('symbols.duplicateName') },
    });
    const form = useForm({
        resolver: zodResolver(
            z.object({ symbolIndex: z.number(), name: nameSchema, color: z.string() }),
        ),
        defaultValues: symbol,
    });
    const color = useController({ control: form.control, name: 'color' }).field;
    useUnsavedInput(form.formState.isDirty);

    const saveMutation = useDataMutation(updateChartSymbol, {
        errorMessage: t('common:saveFailed'),
        onSuccess() {
            showToast({ message: t('symbols.saved') });
            onSaved();
        },
    });
    const submitForm = form.handleSubmit(saveMutation.mutate);

    return (
        <>
            <Card gap="md">
                <Row justify="center">
                    <SymbolGlyph symbol={{ ...symbol, color: color.value }} size="xl" />
                </Row>
                <FormInput
                    form={form}
                    name="name"
                    label={t('symbols.name')}
                    characterLimit={CHART_TEXT_LIMIT}
                    enterKeyHint="done"
                />
                <FieldFrame label={t('color')}>
                    <ColorSwatches value={color.value} onChange={color.onChange} />
                </FieldFrame>
            </Card>
            <Row gap="md">
                <Button
                    variant="raised"
                    label={t('symbols.reset')}
                    onPress={() => form.reset(defaultSymbol, { keepDefaultValues: true })}
                />
                <Button
                    grows
                    label={t('common:save')}
                    isLoading={saveMutation.isPending}
                    onPress={() => void submitForm()}
                />
            </Row>
        </>
    );
}
