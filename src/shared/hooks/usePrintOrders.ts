import type { RowOf, WorkOrder } from '../api/types';
import { useConfirmation, useToast } from '../components';
import { groupBy, splitIntoBatches } from '../domain/collections';
import { t } from '../i18n';
import { useSession } from '../session/SessionContext';
import { selectIsOnline } from '../store/selectors/session';
import { type Action, useAction } from './useAction';
import { useFileSharing } from './useFileSharing';

const MAX_ORDERS_PER_PDF = 100;

/** Shares one PDF for each printer preset, and then asks whether it was printed. */
export function usePrintOrders(): Action<[orders: readonly WorkOrder[]]> {
  const { api, store, syncNow } = useSession();
  const showToast = useToast();
  const askConfirmation = useConfirmation();
  const shareFile = useFileSharing();

  /** Not every system's share sheet shows a title, so the preset is named before it opens. */
  function announcePrinter({ name, description }: RowOf<'printers'>): Promise<boolean> {
    return askConfirmation({
      title: t('printing.onPrinter', { printer: name }),
      message: t('printing.instruction', { description }).trim(),
      confirmLabel: t('printing.openShareSheet'),
    });
  }

  async function confirmPrinted(orders: WorkOrder[]): Promise<void> {
    const isPrinted = await askConfirmation({
      title: t('printing.confirmation.title'),
      message: t('printing.confirmation.message', { count: orders.length }),
      confirmLabel: t('printing.confirmation.yes'),
      cancelLabel: t('printing.confirmation.no'),
    });
    if (isPrinted) {
      await api.post('/orders/mark-printed', { body: { orderIds: orders.map(({ id }) => id) } });
      await syncNow();
    }
  }

  async function printBatch(orders: WorkOrder[], printerName: string | undefined): Promise<void> {
    showToast(t('printing.preparing'), 'progress');
    const pdf = await api.download('post', '/orders/print', {
      body: { orderIds: orders.map(({ id }) => id) },
    });
    await shareFile(pdf, {
      name: t('printing.fileName', { count: orders.length, number: String(orders[0]?.number) }),
      extension: 'pdf',
      title: printerName && t('printing.onPrinter', { printer: printerName }),
    });
    if (orders.some(order => order.toPrint)) {
      await confirmPrinted(orders);
    }
  }

  return useAction(async (orders: readonly WorkOrder[]) => {
    if (!selectIsOnline(store.getState())) {
      return showToast(t('common.needsConnection'), 'error');
    }
    for (const [printerId, printerOrders] of groupBy(orders, order => order.printerId ?? '')) {
      const printer = store.getState().replica.tables.printers.get(printerId);
      if (printer && !(await announcePrinter(printer))) {
        continue;
      }
      for (const batch of splitIntoBatches(printerOrders, MAX_ORDERS_PER_PDF)) {
        await printBatch(batch, printer?.name);
      }
    }
  });
}
