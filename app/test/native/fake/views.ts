import { type Host, ignoring } from './host';
import { SAFE_AREA } from './react-native-modules';

export interface View {
  tag: number;
  name: string;
  props: Record<string, any>;
  children: View[];
  /** React's own handle, by which an event finds its component. */
  fiber: unknown;
}

export const KNOWN_VIEWS = new Set(
  `RCTView RCTText RCTVirtualText RCTRawText RCTModalHostView RCTScrollView RCTScrollContentView
   AndroidHorizontalScrollView AndroidHorizontalScrollContentView AndroidSwipeRefreshLayout RCTRefreshControl
   AndroidProgressBar RCTActivityIndicatorView AndroidTextInput RCTSinglelineTextInputView RCTMultilineTextInputView
   RNCAndroidDropdownPicker RNCPicker RNCSafeAreaProvider RNGestureHandlerRootView RNSScreen RNSScreenContainer
   RNSScreenNavigationContainer RNSVGSvgView RNSVGSvgViewAndroid RNSVGGroup RNSVGPath
   ViewManagerAdapter_ExpoLinearGradient`.split(/\s+/),
);

/** Holds the tree that React's Fabric renderer builds. Nothing is measured, laid out or drawn. */
export class Views {
  roots: View[] = [];
  private dispatch!: (fiber: unknown, event: string, payload: object) => void;

  constructor(private host: Host) {}

  send({ fiber, tag }: View, event: string, payload: object = {}) {
    this.dispatch(fiber, event, { target: tag, ...payload });
  }

  /** The `nativeFabricUIManager` global. */
  readonly manager = {
    createNode: (tag: number, name: string, _root: number, props: object | null, fiber: unknown): View => {
      if (!KNOWN_VIEWS.has(name)) this.host.fault(`Unknown native view ${name}`);
      const view = { tag, name, props: { ...props }, children: [], fiber };
      // It draws nothing until it has been told where the notch is.
      if (name === 'RNCSafeAreaProvider')
        this.host.timers.after(() => this.send(view, 'topInsetsChange', SAFE_AREA));
      return view;
    },
    cloneNodeWithNewProps: (view: View, props: object) => ({ ...view, props: { ...view.props, ...props } }),
    cloneNodeWithNewChildren: (view: View) => ({ ...view, children: [] }),
    cloneNodeWithNewChildrenAndProps: (view: View, props: object) => ({
      ...view,
      props: { ...view.props, ...props },
      children: [],
    }),
    appendChild: (parent: View, child: View) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set: View[], child: View) => set.push(child),
    completeRoot: (_root: number, set: View[]) => (this.roots = set),
    registerEventHandler: (dispatch) => (this.dispatch = dispatch),
    unstable_getCurrentEventPriority: () => null,
    ...ignoring(
      'dispatchCommand measure measureLayout setIsJSResponder setNativeProps findShadowNodeByTag_DEPRECATED',
    ),
  };
}
