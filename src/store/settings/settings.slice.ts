import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { DEFAULT_SETTINGS, type Settings } from '@/lib/settings';
import { allDataDeleted } from '../actions';

const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    settingsChanged: (settings, action: PayloadAction<Partial<Settings>>) => {
      Object.assign(settings, action.payload);
    },
  },
  extraReducers: (builder) => {
    builder.addCase(allDataDeleted, ({ trackingStatus }) => ({
      ...DEFAULT_SETTINGS,
      trackingStatus,
    }));
  },
  selectors: {
    selectSettings: (settings) => settings,
  },
});

export const settingsReducer = settingsSlice.reducer;
export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
