import type { DocumentServices } from '../documentServices';

export function createDeviceDocumentServices(): DocumentServices {
    return {};
}
