// Expo replaces React Native's partial `URL` with a standard one on its first
// import. Metro defers imports to their first use, so without this module `URL`
// would change its behaviour when single sign-on first opens.
import "./expo-environment";
import "expo";
