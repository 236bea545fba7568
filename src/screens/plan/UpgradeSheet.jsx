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

function UpgradeSuccess({ onUpgraded }) {
  const { closeSheet } = useSheet();

  function resumeTask() {
    closeSheet();
    onUpgraded?.();
  }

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

function UpgradeOffer({ reason }) {
  const feedback = useFeedback();
  const { isUnverified, purchaseProduct, restorePurchases } = usePlan();
  const productsQuery = useProducts();
  const [period, setPeriod] = useState("annual");
  const [notice, setNotice] = useState(null);
  const products = productsQuery.data ?? [];
  const product = products.find((option) => option.period === period) ?? products[0];

  function showNotice(text, tone) {
    setNotice({ text, tone });
    feedback.signalRefusal(text);
  }

  async function askStore(request) {
    setNotice(null);
    try {
      const { isPro } = await request();
      if (isPro) feedback.signalSuccess(getText("upgrade.successTitle"));
      else showNotice(getText("upgrade.nothingToRestore"), "neutral");
    } catch (error) {
      showNotice(getErrorText(error), ERROR_TONES[error.code] ?? "danger");
    }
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
          onPress={() => askStore(restorePurchases)}
        />,
        <AppButton
          key="buy"
          label={getText("upgrade.buy")}
          isDisabled={!product}
          onPress={() => askStore(() => purchaseProduct(product.id))}
        />,
      ]}
    >
      <Benefits />
      {isUnverified && <NoticeBanner tone="warning" text={getText("plan.unverified")} />}
      {productsQuery.isPending && <LoadingPlaceholder heights={[52, 52, 52]} />}
      {productsQuery.isError && (
        <NoticeBanner
          tone="warning"
          icon="cloud-off-outline"
          text={getText("errors.STORE_UNREACHABLE")}
          action={{ label: getText("common.retry"), onPress: () => productsQuery.refetch() }}
        />
      )}
      <View role="radiogroup" style={styles.products}>
        {products.map((option) => (
          <ProductOption
            key={option.id}
            product={option}
            isSelected={option === product}
            onPress={() => setPeriod(option.period)}
          />
        ))}
      </View>
      {product && (
        <AppText variant="small" color="mutedText">
          {[
            product.trialDayCount && getText("upgrade.trialTerms", product),
            getText(`upgrade.terms.${product.period}`, product),
          ]
            .filter(Boolean)
            .join(" ")}
        </AppText>
      )}
      <NoticeBanner icon="information-outline" {...notice} />
    </SheetFrame>
  );
}

/** `reason` is the limit that was met, or "archive". `onUpgraded` resumes what the user was doing. */
export function UpgradeSheet({ reason, onUpgraded }) {
  return usePlan().isPro ? (
    <UpgradeSuccess onUpgraded={onUpgraded} />
  ) : (
    <UpgradeOffer reason={reason} />
  );
}

const styles = StyleSheet.create({
  benefit: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  benefitText: { flex: 1 },
  products: { gap: SPACING.sm },
});
