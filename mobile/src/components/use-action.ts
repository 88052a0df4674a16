import { useMutation, useQueryClient } from "@tanstack/react-query";
import { NotificationFeedbackType, notificationAsync } from "expo-haptics";
import { useId } from "react";

import { useMessages } from "@/lib/messages";
import { failureText } from "@/lib/messages/wording";

import { hideToast, showToast } from "./ui/overlays/toast";

/** Reports a failed action with a toast, and a vibration for a user who has looked away. */
export function showFailure(text: string): void {
  void notificationAsync(NotificationFeedbackType.Error);
  showToast(text);
}

/** A mutation that runs one tap at a time, and shows its failure as a toast. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): [run: (...args: Args) => void, busy: boolean] {
  const t = useMessages();
  const queryClient = useQueryClient();
  const mutationKey = [useId()];
  const { mutate, isPending } = useMutation({
    mutationKey,
    mutationFn: (args: Args) => action(...args),
    // A toast from an earlier try is out of date.
    onMutate: hideToast,
    onError: (error) => showFailure(failureText(error, t)),
  });
  // `isPending` would let a second tap through before the next render.
  const run = (...args: Args): void => {
    if (queryClient.isMutating({ mutationKey }) === 0) mutate(args);
  };
  return [run, isPending];
}
