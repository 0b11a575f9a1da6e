export type DiaryParams = {
  Day: { date: string };
  Targets: undefined;
  Calculator: undefined;
  Reminders: undefined;
  Containers: undefined;
  Weight: undefined;
};
