import type { NavigationContainerRef } from "@react-navigation/native";
import type { NotificationTarget } from "@/lib/adapters/types";
import type { RootRouteParams } from "./types";

export function openNotificationTarget(
  navigation: NavigationContainerRef<RootRouteParams>,
  { kind, targetId }: NotificationTarget,
): void {
  switch (kind) {
    case "claim":
      return navigation.navigate("ClaimDetail", { claimId: targetId });
    case "claim_draft":
      return navigation.navigate("ClaimStart");
    case "roadside":
      return navigation.navigate("RoadsideDetail", { requestId: targetId });
    case "quote":
      return navigation.navigate("QuoteDetail", { quoteId: targetId });
    case "inbox":
      return navigation.navigate("InboxMessage", { messageId: targetId });
    case "policy":
      return navigation.navigate("PolicyDetail", { policyId: targetId });
    case "reminder":
      return navigation.navigate("ReminderDetail", { reminderId: targetId });
  }
}
