import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Flex';
import { Separator } from '../../../components/ui/Separator';
import { Typography } from '../../../components/ui/Typography';
import { useDateFormatter } from '../../../hooks/useDateFormatter';
import { StoredSignature } from '../../file-storage/components/StoredSignature';
import type { FormSignature } from '../formResponse';
import { StatusLine } from './StatusLine';

export function FormSignatureCard({ signature }: { signature: FormSignature }): ReactNode {
    const { t } = useTranslation('forms');
    const formatter = useDateFormatter();
    const { fileId, signerName, signerRelationship, signedAt, utcOffsetMinutes } = signature;
    return (
        <Card
            gap="md"
            label={t('response.signature')}
            accessory={<StatusLine status="signed" text={t('statuses.signed')} />}
        >
            <StoredSignature
                fileId={fileId}
                accessibilityLabel={t('response.signatureOf', { name: signerName })}
            />
            <Separator />
            <Column>
                <Typography variant="bodyStrong">{signerName}</Typography>
                {signerRelationship !== null && (
                    <Typography variant="caption" color="textSecondary">
                        {t('response.guardian', { relationship: signerRelationship })}
                    </Typography>
                )}
                <Typography variant="caption" color="textSecondary">
                    {formatter.formatDateTimeWithOffset(signedAt, utcOffsetMinutes)}
                </Typography>
            </Column>
        </Card>
    );
}
