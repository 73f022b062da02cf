// A browser cannot schedule notifications, so it has no `reminders`.
export { commonServices as platformServices } from './commonServices';
