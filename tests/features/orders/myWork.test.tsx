import { screen } from '@testing-library/react-native';

import { buildOrder, USER_ID } from '../../../dev/fakeApi/records';
import { pressControl, renderApp } from '../../support/renderApp';

async function renderMyWork(orders) {
  await renderApp({ records: { orders } });
  await pressControl('menuitem', 'My Work');
}

it("lists the user's orders, overdue first, before the unassigned ones", async () => {
  await renderMyWork([
    buildOrder({ number: 1, dueDate: '2027-01-01' }),
    buildOrder({ number: 2, dueDate: '2027-03-05', assigneeId: USER_ID }),
    buildOrder({ number: 3, dueDate: '2027-02-20', assigneeId: USER_ID }),
  ]);

  const numbers = screen.getAllByText(/^#\d+$/).map(element => element.props.children);
  expect(numbers).toEqual(['#3', '#2', '#1']);
});

it("omits a colleague's orders and closed orders", async () => {
  await renderMyWork([
    buildOrder({ assigneeId: 'colleague' }),
    buildOrder({ assigneeId: USER_ID, status: 'cancelled' }),
  ]);

  expect(screen.getByText('All done')).toBeOnTheScreen();
});
