export type DataTransferRoutes = Record<never, never>;
