import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface CrisisCardState {
  /** The fields whose text raised the card. It shows while there is one. */
  fieldIds: string[];
}

const initialState: CrisisCardState = { fieldIds: [] };

/** Holds no text or match, and outlives an editor so that the card survives a save. */
export const crisisCardSlice = createSlice({
  name: 'crisisCard',
  initialState,
  reducers: {
    crisisTermTyped(state, { payload: fieldId }: PayloadAction<string>) {
      state.fieldIds.push(fieldId);
    },
    crisisTermsRemoved(state, { payload: fieldId }: PayloadAction<string>) {
      state.fieldIds = state.fieldIds.filter(id => id !== fieldId);
    },
    crisisCardDismissed: () => initialState,
  },
  selectors: {
    selectIsCrisisCardVisible: state => state.fieldIds.length > 0,
  },
});

export const { crisisTermTyped, crisisTermsRemoved, crisisCardDismissed } =
  crisisCardSlice.actions;
export const { selectIsCrisisCardVisible } = crisisCardSlice.selectors;
