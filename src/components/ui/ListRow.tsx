import { Children, Fragment, type ReactNode } from "react";
import { Switch, View } from "react-native";
import { useLayout } from "@/contexts";
import { convertToPhrase, type Phrase } from "@/i18n";
import { colors } from "@/theme";
import { AppText } from "./AppText";
import { Divider } from "./Card";
import { Icon, IconBadge, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const ROW_CLASS_NAME = "flex-row items-center gap-3 py-2.5";

interface RowContentProps {
  title: Phrase | string;
  subtitle?: Phrase | string;
  /** Left out when the layout is compact, to make room for the text. */
  icon?: IconName;
  iconColor?: string;
}

function RowContent({ title, subtitle, icon, iconColor = colors.blue }: RowContentProps): ReactNode {
  const { isCompact } = useLayout();
  return (
    <>
      {icon && !isCompact && <IconBadge name={icon} color={iconColor} />}
      <View className="flex-1">
        <AppText weight="medium" phrase={title} />
        {subtitle ? <AppText variant="label" phrase={subtitle} /> : null}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  /** Defaults to a chevron when the row has `onPress`. */
  trailing?: ReactNode;
  onPress?(): void;
}

export function ListRow({ trailing, onPress, ...content }: ListRowProps): ReactNode {
  if (!onPress) {
    return (
      <View className={ROW_CLASS_NAME}>
        <RowContent {...content} />
        {trailing}
      </View>
    );
  }
  const spokenParts = [content.title, content.subtitle].flatMap((part) =>
    part ? [convertToPhrase(part).spoken] : [],
  );
  return (
    <Touchable
      accessibilityLabel={spokenParts.join(", ")}
      onPress={() => onPress()}
      className={ROW_CLASS_NAME}
    >
      <RowContent {...content} />
      {trailing ?? <Icon name="chevron-right" color={colors.caption} />}
    </Touchable>
  );
}

interface SwitchRowProps extends RowContentProps {
  isOn: boolean;
  onChange(isOn: boolean): void;
  isDisabled?: boolean;
}

export function SwitchRow({ isOn, onChange, isDisabled, ...content }: SwitchRowProps): ReactNode {
  const control = (
    <Switch
      accessible
      aria-checked={isOn}
      accessibilityLabel={convertToPhrase(content.title).spoken}
      value={isOn}
      onValueChange={onChange}
      disabled={isDisabled}
      trackColor={{ false: colors.outline, true: colors.green }}
      thumbColor={colors.primary}
      ios_backgroundColor={colors.track}
    />
  );
  return <ListRow {...content} trailing={control} />;
}

interface RowListProps {
  children: ReactNode;
}

/** Stacks rows with a divider between each two. */
export function RowList({ children }: RowListProps): ReactNode {
  return (
    <View className="-my-1.5">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
