import type { DataContext } from '../../database/dataContext';
import type { Profession } from '../../database/tables/core';

export async function installDefaultTemplates(
    _context: DataContext,
    _profession: Profession,
): Promise<void> {}
