import type { SamplePractice } from './samplePractice';

export async function addSampleDrafts(_practice: SamplePractice): Promise<void> {}

export async function signSampleNotes(_practice: SamplePractice): Promise<void> {}
