/** An error's message can hold anything, so a report keeps only names from the source code. */
import type { Schemas } from '../../../shared/api/types';

type StackFrame = Schemas['StackFrameRequest'];

const MAX_FRAME_COUNT = 50;
const CLASS_NAME = /^[A-Za-z]{1,60}$/;
/** Matches "at name (any/directory/file.bundle?query:12:34)", as Hermes writes a frame. */
const STACK_FRAME =
  /^\s*at ([A-Za-z_$][\w$]{0,59})?.*?([\w.-]{1,50}\.(?:bundle|jsbundle|[jt]sx?))\S*:(\d+):(\d+)\)$/;

export function summariseError(error: unknown): { errorClass: string; frames: StackFrame[] } {
  if (!(error instanceof Error)) {
    return { errorClass: 'NonError', frames: [] };
  }
  // The stack begins with the message, whose lines could look like frames.
  const frameLines = (error.stack ?? '').split('\n').slice(error.message.split('\n').length);
  return {
    errorClass: CLASS_NAME.test(error.name) ? error.name : 'Error',
    frames: frameLines.flatMap(parseFrame).slice(0, MAX_FRAME_COUNT),
  };
}

function parseFrame(frameLine: string): StackFrame[] {
  const [, functionName = '', fileName, line, column] = STACK_FRAME.exec(frameLine) ?? [];
  return fileName ? [{ functionName, fileName, line: Number(line), column: Number(column) }] : [];
}
