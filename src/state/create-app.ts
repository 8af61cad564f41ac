import { createStore } from "zustand";
import type { StoreApi } from "zustand";
import type { Services } from "../services/services";
import { createActionContext } from "./action-context";
import { createAdActions } from "./actions/ads";
import type { AdActions } from "./actions/ads";
import { createDraftActions } from "./actions/drafts";
import type { DraftActions } from "./actions/drafts";
import { createGoalActions } from "./actions/goals";
import type { GoalActions } from "./actions/goals";
import { createOccupationActions } from "./actions/occupations";
import type { OccupationActions } from "./actions/occupations";
import { createPlanActions } from "./actions/plans";
import type { PlanActions } from "./actions/plans";
import { createProfileActions } from "./actions/profile";
import type { ProfileActions } from "./actions/profile";
import { createScaleActions } from "./actions/scale";
import type { ScaleActions } from "./actions/scale";
import { createStageActions } from "./actions/stages";
import type { StageActions } from "./actions/stages";
import { createStorageActions } from "./actions/storage";
import type { StorageActions } from "./actions/storage";
import { INITIAL_STATE } from "./app-state";
import type { AppState, Toast } from "./app-state";

/** An action that returns a boolean returns whether its change was saved. */
export interface Actions
  extends
    AdActions,
    DraftActions,
    GoalActions,
    OccupationActions,
    PlanActions,
    ProfileActions,
    ScaleActions,
    StageActions,
    StorageActions {
  showToast: (toast: Toast) => void;
  hideToast: () => void;
}

export interface App {
  store: StoreApi<AppState>;
  actions: Actions;
}

export function createApp(services: Services): App {
  const store = createStore(() => INITIAL_STATE);
  const context = createActionContext(store, services);
  const actions: Actions = {
    ...createAdActions(context),
    ...createDraftActions(context),
    ...createGoalActions(context),
    ...createOccupationActions(context),
    ...createPlanActions(context),
    ...createProfileActions(context),
    ...createScaleActions(context),
    ...createStageActions(context),
    ...createStorageActions(context),
    showToast: (toast) => store.setState({ toast }),
    hideToast: () => store.setState({ toast: null }),
  };
  actions.loadRecords();
  return { store, actions };
}
