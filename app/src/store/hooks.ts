import { useDispatch, useSelector } from 'react-redux';
import type { Dispatch } from './createStore';
import type { State } from './types';

export const useAction = useDispatch.withTypes<Dispatch>();
export const useStored = useSelector.withTypes<State>();

export const useOnline = () => useStored((state) => state.network.online);
export const useToday = () => useStored((state) => state.feed.today);
