import type { UseQueryResult } from '@tanstack/react-query';

import { useDataQuery } from '../../hooks/useDataQuery';
import type { Measure } from './measure';
import { listClientMeasures } from './measureRepository';

export function useClientMeasures(clientId: string): UseQueryResult<Measure[]> {
    return useDataQuery(['clientMeasures', clientId], (context) =>
        listClientMeasures(context, clientId),
    );
}
