import { createSlice } from "@reduxjs/toolkit";

export const progressSlice = createSlice({ name: "progress", initialState: {}, reducers: {} });
