import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { AppButton } from "@/components/button/AppButton";
import { IconTile } from "@/components/card/IconTile";
import { NoticeBanner } from "@/components/feedback/NoticeBanner";
import { LoadingPlaceholder } from "@/components/feedback/QueryView";
import { SheetFrame } from "@/components/sheet/SheetFrame";
import { AppIcon } from "@/components/text/AppIcon";
import { AppText } from "@/components/text/AppText";
import { FREE_PLAN_LIMITS } from "@/constants/limits";
import { SPACING } from "@/constants/theme";
import { useSheet } from "@/contexts/SheetContext";
import { useFeedback } from "@/hooks/actions/useFeedback";
import { usePlan, useProducts } from "@/hooks/queries/planQueries";
import { ProductOption } from "@/screens/plan/ProductOption";
import { getErrorText, getText } from "@/utils/locale";

const BENEFIT_ICONS = {
  limits: "infinity",
  archives: "shield-lock-outline",
  reminders: "bell-ring-outline",
};
const ERROR_TONES = { PURCHASE_CANCELLED: "neutral", PURCHASE_PENDING: "primary" };

function Benefits() {
  return Object.entries(BENEFIT_ICONS).map(([name, icon]) => (
    <View key={name} style={styles.benefit}>
      <AppIcon name={icon} color="primary" size={20} />
      <AppText style={styles.benefitText}>{getText(`upgrade.benefit.${name}`)}</AppText>
    </View>
  ));
}

function describeTerms(product) {
  const trialTerms = product.trialDayCount && getText("upgrade.trialTerms", product);
  const renewalTerms = getText(`upgrade.terms.${product.period}`, product);
  return [trialTerms, renewalTerms].filter(Boolean).join(" ");
}

function ProductChooser({ query, selectedProduct, onSelect }) {
  if (query.isPending) return <LoadingPlaceholder heights={[52, 52, 52]} />;
  if (query.isError) {
    return (
      <NoticeBanner
        tone="warning"
        icon="cloud-off-outline"
        text={getText("errors.STORE_UNREACHABLE")}
        action={{ label: getText("common.retry"), onPress: () => query.refetch() }}
      />
    );
  }
  return (
    <>
      <View role="radiogroup" style={styles.products}>
        {query.data.map((product) => (
          <ProductOption
            key={product.id}
            product={product}
            isSelected={product === selectedProduct}
            onPress={() => onSelect(product.period)}
          />
        ))}
      </View>
      <AppText variant="small" color="mutedText">
        {describeTerms(selectedProduct)}
      </AppText>
    </>
  );
}

/** Tracks one purchase or restore request. `notice` says why it did not grant the plan. */
function useStoreRequest() {
  const feedback = useFeedback();
  const [notice, setNotice] = useState(null);
  const [isPending, setIsPending] = useState(false);

  function showNotice(text, tone) {
    setNotice({ text, tone });
    feedback.signalRefusal(text);
  }

  async function sendRequest(request) {
    setNotice(null);
    setIsPending(true);
    try {
      const { isPro } = await request();
      if (isPro) feedback.signalSuccess(getText("upgrade.successTitle"));
      else showNotice(getText("upgrade.nothingToRestore"), "neutral");
    } catch (error) {
      showNotice(getErrorText(error), ERROR_TONES[error.code] ?? "danger");
    } finally {
      setIsPending(false);
    }
  }

  return { notice, isPending, sendRequest };
}

/**
 * `reason` is the limit that was met, or "archive". `onUpgraded` resumes what the user was doing.
 * Both branches return SheetFrame itself, so that a purchase does not remount and reopen the sheet.
 */
export function UpgradeSheet({ reason, onUpgraded }) {
  const { closeSheet } = useSheet();
  const { isPro, isUnverified, purchaseProduct, restorePurchases } = usePlan();
  const productsQuery = useProducts();
  const { notice, isPending, sendRequest } = useStoreRequest();
  const [period, setPeriod] = useState("annual");
  const products = productsQuery.data ?? [];
  const product = products.find((option) => option.period === period) ?? products[0];

  function resumeTask() {
    closeSheet();
    onUpgraded?.();
  }

  if (isPro) {
    return (
      <SheetFrame
        leading={<IconTile icon="check-decagram" tone="success" />}
        title={getText("upgrade.successTitle")}
        subtitle={getText("upgrade.successMessage")}
        buttons={<AppButton label={getText("common.continue")} onPress={resumeTask} />}
      >
        <Benefits />
      </SheetFrame>
    );
  }
  return (
    <SheetFrame
      leading={<IconTile icon="snowflake" />}
      title={getText("plan.pro")}
      subtitle={reason && getText(`upgrade.reason.${reason}`, FREE_PLAN_LIMITS)}
      buttons={[
        <AppButton
          key="restore"
          variant="tonal"
          label={getText("upgrade.restore")}
          isDisabled={isPending}
          onPress={() => sendRequest(restorePurchases)}
        />,
        <AppButton
          key="buy"
          label={getText("upgrade.buy")}
          isDisabled={!product || isPending}
          onPress={() => sendRequest(() => purchaseProduct(product.id))}
        />,
      ]}
    >
      <Benefits />
      {isUnverified && <NoticeBanner tone="warning" text={getText("plan.unverified")} />}
      <ProductChooser query={productsQuery} selectedProduct={product} onSelect={setPeriod} />
      <NoticeBanner icon="information-outline" {...notice} />
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  benefit: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  benefitText: { flex: 1 },
  products: { gap: SPACING.sm },
});
