// First, because it must run before any schema is made.
import './src/services/plainSchemas';
import { registerRootComponent } from 'expo';
import { Root } from './src/Root';

registerRootComponent(Root);
