/** Takes several turns to replace its triggers, as a phone does, so overlapping calls add extra ones. */
export function createFakeReminders(initialPermission = 'granted') {
  const reminders = {
    currentPermission: initialPermission,
    promptAnswer: 'granted',
    triggers: [],
    text: null,
    async schedule(time, weekdays, text) {
      await reminders.cancelAll();
      reminders.text = text;
      for (const weekday of weekdays) await reminders.triggers.push({ weekday, time });
    },
    async cancelAll() {
      reminders.triggers = [];
    },
    permission: async () => reminders.currentPermission,
    requestPermission: jest.fn(async () => {
      reminders.currentPermission = reminders.promptAnswer;
    }),
  };
  return reminders;
}
