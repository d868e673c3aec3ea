import { useDispatch, useSelector } from 'react-redux';
import type { Dispatch } from './createStore';
import type { State } from './types';

export const useAppDispatch = useDispatch.withTypes<Dispatch>();
export const useAppSelector = useSelector.withTypes<State>();

export const useOnline = () => useAppSelector((state) => state.network.online);
export const useToday = () => useAppSelector((state) => state.feed.today);
