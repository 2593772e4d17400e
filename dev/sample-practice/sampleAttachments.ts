import type { SamplePractice } from './samplePractice';

export async function addSampleAttachments(_practice: SamplePractice): Promise<void> {}
