export { WeatherBadge } from "./components/WeatherBadge";
export { WeatherPermissionCard } from "./components/WeatherPermissionCard";
