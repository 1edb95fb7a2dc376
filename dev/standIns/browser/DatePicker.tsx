import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { createPortal } from 'react-dom';

import type { DatePickerProps } from '../../../src/shared/platform/PlatformAdapters';

const INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function DatePicker({ mode, value, onConfirm, onCancel }: DatePickerProps): ReactElement {
  const { type, pattern } = INPUTS[mode];
  const [text, setText] = useState(format(value, pattern));
  return createPortal(
    <dialog ref={openDialog} aria-label="Date picker" onClose={onCancel}>
      <form action={() => onConfirm(parseISO(text))}>
        <input
          required
          aria-label="Picked date"
          type={type}
          value={text}
          onChange={event => setText(event.target.value)}
        />{' '}
        <button type="button" onClick={onCancel}>
          Cancel
        </button>{' '}
        <button>Confirm</button>
      </form>
    </dialog>,
    document.body,
  );
}
