import { useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '../../src/components/ui/CardList';
import { ListRow } from '../../src/components/ui/ListRow';
import { QueryView } from '../../src/components/ui/QueryView';
import { Screen } from '../../src/components/ui/Screen';
import { Sheet } from '../../src/components/ui/Sheet';
import { Typography } from '../../src/components/ui/Typography';
import { StackHeader } from '../navigation/StackHeader';

interface LicenceNotice {
    packageName: string;
    licenceName: string;
    text: string;
}

async function loadLicenceNotices(): Promise<LicenceNotice[]> {
    return (await import('../../assets/licences.json')).default;
}

export function LicencesPage(): ReactNode {
    const { t } = useTranslation('legal', { keyPrefix: 'licences' });
    const query = useQuery({ queryKey: ['licences'], queryFn: loadLicenceNotices });
    const [openNotice, setOpenNotice] = useState<LicenceNotice | null>(null);
    return (
        <Screen
            width="form"
            isScrollable={false}
            header={<StackHeader title={t('title')} subtitle={t('subtitle')} />}
        >
            <QueryView query={query}>
                {(notices) => (
                    <CardList
                        data={notices}
                        renderRow={(notice) => (
                            <ListRow
                                title={notice.packageName}
                                subtitle={notice.licenceName}
                                onPress={() => setOpenNotice(notice)}
                            />
                        )}
                    />
                )}
            </QueryView>
            {openNotice && (
                <Sheet title={openNotice.packageName} onClose={() => setOpenNotice(null)}>
                    <Typography variant="caption">{openNotice.text}</Typography>
                </Sheet>
            )}
        </Screen>
    );
}
