export type NoteRoutes = {
    /** Opens an empty draft, or one that is filled from the client's most recent note. */
    NewNote: { clientId: string; appointmentId?: string; copiesLastNote?: boolean };
    /** Opens a draft in the editor and a signed note read-only. */
    Note: { noteId: string };
};
