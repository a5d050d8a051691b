import { useTranslation } from "react-i18next";
import { useStore } from "@/context/StorageContext";
import { useShowToast } from "@/context/ToastContext";
import { MY_VET_STORE, type MyVet } from "@/services/emergency/myVetStore";
import type { StoreSnapshot } from "@/services/storage/persistentStore";

interface MyVetState {
  myVet: MyVet | undefined;
  status: StoreSnapshot<unknown>["status"];
  saveMyVet: (vet: MyVet) => void;
  /** Like `saveMyVet`, but offers Undo for the previous vet. Undefined removes it. */
  replaceMyVet: (vet: MyVet | undefined) => void;
  retryRead: () => void;
}

export function useMyVet(): MyVetState {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { value, status, store } = useStore(MY_VET_STORE);
  const myVet = value.vet;
  const saveMyVet = (vet: MyVet | undefined) => void store.updateEntry("vet", () => vet);

  function replaceMyVet(vet: MyVet | undefined): void {
    saveMyVet(vet);
    if (!myVet) return;
    showToast({
      message: t("emergency.myVet.replaced", { name: myVet.name }),
      action: { label: t("common.undo"), onPress: () => saveMyVet(myVet) },
    });
  }

  return { myVet, status, saveMyVet, replaceMyVet, retryRead: () => void store.synchronize() };
}
