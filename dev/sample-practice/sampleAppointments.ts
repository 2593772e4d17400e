import type { SamplePractice } from './samplePractice';

export async function addSampleAppointments(_practice: SamplePractice): Promise<void> {}
