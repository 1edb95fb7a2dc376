/** Small values that stay on this phone for one user, such as drafts and view preferences. */
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

type LocalValues = Record<string, unknown>;

export interface LocalValueDefinition<Value> {
  name: string;
  defaultValue: Value;
}

const localValuesSlice = createSlice({
  name: 'localValues',
  initialState: (): LocalValues => ({}),
  reducers: {
    localValueChanged(state, action: PayloadAction<{ name: string; value: unknown }>) {
      state[action.payload.name] = action.payload.value;
    },
  },
});

export const { localValueChanged } = localValuesSlice.actions;
export const localValuesReducer = localValuesSlice.reducer;

export function selectLocalValue<Value>(
  state: { localValues: LocalValues },
  { name, defaultValue }: LocalValueDefinition<Value>,
): Value {
  return name in state.localValues ? (state.localValues[name] as Value) : defaultValue;
}
