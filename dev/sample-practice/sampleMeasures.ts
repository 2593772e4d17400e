import type { SamplePractice } from './samplePractice';

export async function addSampleMeasures(_practice: SamplePractice): Promise<void> {}
