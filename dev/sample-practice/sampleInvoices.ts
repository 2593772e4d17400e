import type { SamplePractice } from './samplePractice';

export async function addSampleInvoices(_practice: SamplePractice): Promise<void> {}
