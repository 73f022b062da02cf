/** Small values kept outside the database. AsyncStorage implements this interface. */
export interface Flags {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}
