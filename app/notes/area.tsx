import type { AppArea } from '../navigation/appArea';

export const notesArea: AppArea = {};
