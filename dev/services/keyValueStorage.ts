/** The backend of the stand-in stores: IndexedDB in the preview, a Map in tests. */
export interface KeyValueStorage<Value> {
    getValue(key: string): Promise<Value | undefined>;
    setValue(key: string, value: Value): Promise<void>;
    deleteValue(key: string): Promise<void>;
    listKeys(): Promise<string[]>;
}
