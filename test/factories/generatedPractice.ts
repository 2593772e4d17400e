import { generatePractice, type PracticeSize } from '../../dev/generated-practice/generatePractice';
import { openDataContext } from '../../src/features/startup/openDataContext';
import { createTestServices } from '../createTestServices';

/** `rowCounts` has one element for each statement that any connection executes from now on. */
export async function createGeneratedPractice(size: PracticeSize, seed = 1) {
    const services = await createTestServices();
    const { openConnection } = services.sqlConnectionFactory;
    const rowCounts: number[] = [];
    services.sqlConnectionFactory.openConnection = async (options) => {
        const connection = await openConnection(options);
        return {
            ...connection,
            async executeStatement(sql, parameters) {
                const result = await connection.executeStatement(sql, parameters);
                rowCounts.push(result.rows.length);
                return result;
            },
        };
    };
    const context = await openDataContext(services);
    await generatePractice(context, size, seed);
    rowCounts.length = 0;
    return { ...context, rowCounts };
}

export type GeneratedPractice = Awaited<ReturnType<typeof createGeneratedPractice>>;
