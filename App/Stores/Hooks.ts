import { useDispatch, useSelector } from 'react-redux';

import type { AppDispatch } from './CreateStore';
import type { RootState } from './RootReducer';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
