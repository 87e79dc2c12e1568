<resources>
    <dimen name="lock_robot_size">260dp</dimen>
</resources>
