import { startPhone } from "../support/testPhone";
import { pass } from "../support/time";

async function switchedOn({ willAllow = true } = {}) {
  const phone = await startPhone();
  phone.reminders.willAllow = willAllow;
  const { reminder } = phone.services;
  await reminder.switchOn();
  await pass();
  return { phone, reminder, settings: phone.services.settings };
}

async function comeBackWithPermission(phone, hasPermission) {
  phone.reminders.hasPermission = hasPermission;
  phone.setForeground(true);
  await pass();
}

test("switching on asks for permission and sets the reminder", async () => {
  const { phone } = await switchedOn();
  expect(phone.reminders).toMatchObject({ timesAsked: 1, scheduled: { time: "06:00" } });
});

test("switching off cancels the reminder", async () => {
  const { phone, reminder } = await switchedOn();
  reminder.switchOff();
  await pass();
  expect(phone.reminders.scheduled).toBeNull();
});

test("the chosen time comes back when the reminder is switched on again", async () => {
  const { phone, reminder } = await switchedOn();
  reminder.setTime(new Date(2027, 0, 7, 19, 5));
  reminder.switchOff();
  await phone.restart();
  await phone.services.reminder.switchOn();
  await pass();
  expect(phone.reminders.scheduled.time).toBe("19:05");
});

test("the reminder follows a change of language", async () => {
  const { phone, settings } = await switchedOn();
  settings.setState({ language: "si" });
  await pass();
  expect(phone.reminders.scheduled.title).toBe("දහමට මොහොතක්");
});

test("a time from the account asks for no permission, and says that it is needed", async () => {
  const phone = await startPhone();
  phone.services.settings.setState({ reminderTime: "05:30" });
  await pass();
  expect(phone.reminders).toMatchObject({ timesAsked: 0, scheduled: null });
  expect(phone.services.reminder.problem.getState()).toBe("unasked");
});

test("permission given in the system's settings starts a refused reminder", async () => {
  const { phone, reminder } = await switchedOn({ willAllow: false });
  await comeBackWithPermission(phone, true);
  expect(phone.reminders.scheduled.time).toBe("06:00");
  expect(reminder.problem.getState()).toBeNull();
});

test("withdrawn permission is noticed, and leaves the setting for other phones", async () => {
  const { phone, reminder, settings } = await switchedOn();
  await comeBackWithPermission(phone, false);
  expect(reminder.problem.getState()).toBe("denied");
  expect(settings.getState().reminderTime).toBe("06:00");
});

test("switching off while a slow phone is still setting the reminder leaves none", async () => {
  const { phone, reminder } = await switchedOn();
  phone.reminders.isAllowed = () => new Promise((resolve) => setTimeout(resolve, 1000, true));
  reminder.setTime(new Date());
  await pass();
  reminder.switchOff();
  await pass(2);
  expect(phone.reminders.scheduled).toBeNull();
});

test("a reminder that the phone fails to set is reported", async () => {
  const { phone, reminder } = await switchedOn();
  phone.reminders.schedule = () => Promise.reject(new Error("No alarm"));
  reminder.setTime(new Date());
  await pass();
  expect(reminder.problem.getState()).toBe("failed");
});

test("a background start does not move a reminder that is late to tomorrow", async () => {
  const { phone } = await switchedOn();
  const schedule = jest.spyOn(phone.reminders, "schedule");
  phone.setForeground(false);
  await phone.restart();
  expect(schedule).not.toHaveBeenCalled();
});
