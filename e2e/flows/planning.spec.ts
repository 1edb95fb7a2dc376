import { expect, test } from '../support/fixtures';
import { createWeeklyPlan } from '../support/records';

test("dragging a step's handle reorders the plan's checklist", async ({ phone, organisation }) => {
  const steps = [{ text: 'Isolate' }, { text: 'Vent' }, { text: 'Reseal' }];
  const plan = await createWeeklyPlan(organisation, { steps });
  await phone.signIn(organisation.planner);
  await phone.openMenuEntry('Plans');
  await phone.tapButton(/Weekly check/);
  await phone.getControl('radio', /From completion/).scrollIntoViewIfNeeded();
  const target = await phone.getButton('Move Reseal').boundingBox();

  await phone.getButton('Move Isolate').hover();
  await phone.page.mouse.down();
  await phone.page.mouse.move(target.x + 24, target.y + 30, { steps: 40 });
  await phone.page.mouse.up();
  await expect(phone.getButton(/^Move /).last()).toHaveAccessibleName('Move Isolate');
  await phone.tapButton('Save plan');

  await expect
    .poll(async () => (await organisation.api.get(`/plans/${plan.id}`)).steps)
    .toMatchObject([{ text: 'Vent' }, { text: 'Reseal' }, { text: 'Isolate' }]);
});

test("rescheduling an order does not shift its plan's forecast", async ({
  phone,
  organisation,
}) => {
  await createWeeklyPlan(organisation);
  await phone.signIn(organisation.planner);
  await phone.openMenuEntry('Work Orders');

  await phone.tapButton('Select');
  await phone.tapButton('Select all');
  await phone.tapButton('Reschedule');
  await phone.page.getByLabel('Picked date').fill('2027-02-03');
  await phone.tapButton('Confirm');

  await phone.tapButton('Show calendar');
  await phone.tapButton('Next month');
  await expect(phone.getControl('checkbox', 'Wed 3 Feb · 1 order')).toBeVisible();
  await expect(phone.getControl('checkbox', 'Sun 7 Feb · 0 orders · 1 forecast')).toBeVisible();
});
