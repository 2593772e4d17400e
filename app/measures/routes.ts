export type MeasureRoutes = Record<never, never>;
