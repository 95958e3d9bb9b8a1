// uuid needs crypto.getRandomValues, which Hermes lacks, so this comes first.
import "react-native-get-random-values";

import "expo-router/entry";
