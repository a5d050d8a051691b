import { clsx } from "clsx";
import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { SHADOWS } from "@/constants/theme";

interface CardProps {
  children: ReactNode;
  className?: string;
}

export function Card({ children, className }: CardProps): ReactElement {
  return (
    <View className={clsx("rounded-card bg-surface", className)} style={SHADOWS.card}>
      {children}
    </View>
  );
}

/** A card with a divider between its children. */
export function RowGroup({ children, className }: CardProps): ReactElement {
  return (
    <Card className={className}>
      <View className="overflow-hidden rounded-card">
        {Children.toArray(children).map((row, index) => (
          <Fragment key={isValidElement(row) ? row.key : index}>
            {index > 0 && <View className="h-px bg-border" />}
            {row}
          </Fragment>
        ))}
      </View>
    </Card>
  );
}

interface RowGroupItemProps {
  children: ReactNode;
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualised list that looks like a `RowGroup`. */
export function RowGroupItem({ children, isFirst, isLast }: RowGroupItemProps): ReactElement {
  return (
    <View
      className={clsx(
        "overflow-hidden border-x border-t border-border bg-surface",
        isFirst && "rounded-t-card",
        // On Android a border width that a recycled row loses becomes NaN, which clips all its content.
        isLast ? "rounded-b-card border-b" : "border-b-0",
      )}
    >
      {children}
    </View>
  );
}
