import type { AppPage } from './AppPage';
import { chooseFiles } from './fileTransfer';

/** Against the sample practice: three new clients, one duplicate and two rejected rows. */
export const CLIENT_CSV = `First Name,Last Name,Email Address,Phone Number,Birthday,Last Visit,Source
Inés,Muñoz,ines@example.com,(503) 555-0201,04/23/1981,12/18/2026,Referral
Mateo,Muñoz,,(503) 555-0201,09/02/2010,11/05/2026,Referral
Maya,Okafor,,,03/14/1985,,Website
Bartholomew,Featherstonehaugh-Cholmondeley,bartholomew.featherstonehaugh@example.com,,,,
Ruth,Abara,ruth@example,(971) 555-0233,02/30/1975,,Walk-in
,,front.desk@example.com,,,,
`;

export async function chooseImportFile(app: AppPage, content: string, name = 'clients.csv') {
    const file = { name, mimeType: 'text/csv', buffer: Buffer.from(content, 'latin1') };
    await chooseFiles(app, 'Choose CSV file', file);
}
