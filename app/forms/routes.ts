export type FormRoutes = {
    SendForms: { clientId: string };
    FormResponse: { responseId: string };
};
