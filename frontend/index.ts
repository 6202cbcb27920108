import 'expo-router/entry';
import './lib/backgroundTask';
