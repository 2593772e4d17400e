import type { SamplePractice } from './samplePractice';

export async function addSampleChartMarks(_practice: SamplePractice): Promise<void> {}
