<resources>
    <dimen name="allowed_app_icon_size">40dp</dimen>
    <dimen name="banner_max_width">680dp</dimen>
    <dimen name="lock_robot_size">140dp</dimen>
</resources>
