cmake_minimum_required(VERSION 3.13)

project(appmodules)

# Uses React Native's default OnLoad.cpp as long as this directory holds no .cpp file.
include(${REACT_ANDROID_DIR}/cmake-utils/ReactNative-application.cmake)

add_subdirectory(../../../../../cpp sheaf_crypto)
target_link_libraries(${CMAKE_PROJECT_NAME} sheaf_crypto)
