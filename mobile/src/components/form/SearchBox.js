import { Input } from "./TextField.js";

export const SearchBox = ({ label, ...input }) => (
  <Input
    aria-label={label}
    placeholder={label}
    inputMode="search"
    autoCapitalize="none"
    autoCorrect={false}
    style={{ margin: 12 }}
    {...input}
  />
);
