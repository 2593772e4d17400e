import type { SamplePractice } from './samplePractice';

export async function addSampleForms(_practice: SamplePractice): Promise<void> {}
