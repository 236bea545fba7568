import { StyleSheet, View } from "react-native";

import { AppButton } from "@/components/button/AppButton";
import { LabeledValue } from "@/components/card/LabeledValue";
import { RowGroup } from "@/components/card/RowGroup";
import { FillBar } from "@/components/feedback/FillBar";
import { NoticeBanner } from "@/components/feedback/NoticeBanner";
import { FREE_PLAN_LIMITS } from "@/constants/limits";
import { PRODUCT_IDS } from "@/constants/products";
import { SPACING } from "@/constants/theme";
import { useAdapters } from "@/contexts/AdaptersContext";
import { useFeedback } from "@/hooks/actions/useFeedback";
import { useSingleFlight } from "@/hooks/actions/useSingleFlight";
import { usePlan, useRecordCounts } from "@/hooks/queries/planQueries";
import { openSheet } from "@/hooks/store/overlayStore";
import { SettingsRow } from "@/screens/settings/SettingsRow";
import { formatLongDate, joinDetails } from "@/utils/displayText";
import { getText } from "@/utils/locale";

function UsageMeter({ kind, count, isPro }) {
  const limit = FREE_PLAN_LIMITS[kind];
  return (
    <View style={styles.meter}>
      <LabeledValue
        label={getText(`plan.kind.${kind}`)}
        value={isPro ? String(count) : getText("plan.usage", { used: count, limit })}
        variant="smallStrong"
      />
      {!isPro && (
        <FillBar
          percent={Math.min(100, (100 * count) / limit)}
          color={count > limit ? "warning" : "primary"}
        />
      )}
    </View>
  );
}

function describePurchase({ productId, expiresAt }) {
  const period = Object.keys(PRODUCT_IDS).find((name) => PRODUCT_IDS[name] === productId);
  return joinDetails(
    period && getText(`plan.${period}`),
    expiresAt && getText("plan.paidUntil", { date: formatLongDate(expiresAt) }),
  );
}

export function PlanSection() {
  const { billing } = useAdapters();
  const feedback = useFeedback();
  const { isPro, isUnverified, entitlement, restorePurchases } = usePlan();
  const counts = useRecordCounts().data;
  const restoration = useSingleFlight();
  const kinds = Object.keys(FREE_PLAN_LIMITS);
  const isOverLimit = !isPro && kinds.some((kind) => counts?.[kind] > FREE_PLAN_LIMITS[kind]);

  const restoreFromStore = () =>
    restorePurchases().then((restored) => {
      if (restored.isPro) feedback.reportSuccess(getText("upgrade.successTitle"));
      else feedback.reportRefusal(getText("upgrade.nothingToRestore"));
    }, feedback.reportError);

  return (
    <RowGroup>
      <View>
        <SettingsRow
          icon={isPro ? "check-decagram" : "snowflake"}
          title={getText(isPro ? "plan.pro" : "plan.free")}
          subtitle={isPro ? describePurchase(entitlement) : getText("plan.freeDescription")}
        />
        <View style={styles.usage}>
          {counts &&
            kinds.map((kind) => (
              <UsageMeter key={kind} kind={kind} count={counts[kind]} isPro={isPro} />
            ))}
          {isUnverified && <NoticeBanner tone="warning" text={getText("plan.unverified")} />}
          {isOverLimit && <NoticeBanner tone="warning" text={getText("plan.overLimit")} />}
          {!isPro && (
            <AppButton label={getText("plan.upgrade")} onPress={() => openSheet("upgrade")} />
          )}
        </View>
      </View>
      <SettingsRow
        icon="restore"
        title={getText("plan.restorePurchases")}
        subtitle={restoration.isPending ? getText("plan.askingStore") : null}
        isDisabled={restoration.isPending}
        onPress={() => restoration.runAction(restoreFromStore)}
      />
      {/* Also with a lifetime purchase, which does not cancel an earlier subscription. */}
      {entitlement.isPro && (
        <SettingsRow
          icon="open-in-new"
          title={getText("plan.manage")}
          onPress={() => billing.openSubscriptionManagement().catch(feedback.reportError)}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  usage: { padding: SPACING.md, paddingTop: 0, gap: SPACING.md },
  meter: { gap: SPACING.xs },
});
