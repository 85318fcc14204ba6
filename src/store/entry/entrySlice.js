import { createSlice } from '@reduxjs/toolkit'

export const entrySlice = createSlice({ name: 'entry', initialState: {}, reducers: {} })
