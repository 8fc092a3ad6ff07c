package homebasis.database

import java.util.UUID
import java.util.concurrent.CompletableFuture
import java.util.concurrent.Executor

/**
 * Processes concurrent calls of different accounts as a group, so that they share SQL statements. A call waits only
 * while [maxRunningGroups] are running, or while an earlier call of its account is unfinished.
 *
 * [processGroup] receives at most one input for each account, and returns the outputs by user id.
 */
class AccountBatcher<Input, Output : Any>(
    private val executor: Executor,
    private val maxRunningGroups: Int = 2,
    private val maxGroupSize: Int = 64,
    private val processGroup: (List<Input>) -> Map<UUID, Output>,
) {
    private inner class Call(val userId: UUID, val input: Input) {
        val output = CompletableFuture<Output?>()
    }

    private val waitingCalls = LinkedHashSet<Call>()
    private val runningUserIds = HashSet<UUID>()
    private var runningGroupCount = 0

    /** Completes with null if [processGroup] returns no output for [userId], and fails if it throws. */
    @Synchronized
    fun submitCall(userId: UUID, input: Input): CompletableFuture<Output?> {
        val call = Call(userId, input)
        waitingCalls.add(call)
        startGroups()
        return call.output
    }

    private fun startGroups() {
        while (runningGroupCount < maxRunningGroups) {
            val group = waitingCalls.filter { it.userId !in runningUserIds }.distinctBy { it.userId }.take(maxGroupSize)
            if (group.isEmpty()) return
            executor.execute { runGroup(group) }
            runningGroupCount += 1
            for (call in group) {
                waitingCalls.remove(call)
                runningUserIds.add(call.userId)
            }
        }
    }

    private fun runGroup(group: List<Call>) {
        val result = runCatching { processGroup(group.map { it.input }) }
        // During an outage, an account's waiting calls would otherwise time out one after another.
        val completedCalls = if (result.isFailure) group + removeWaitingCalls(group.map { it.userId }) else group
        finishGroup(group)
        for (call in completedCalls) {
            result.onSuccess { call.output.complete(it[call.userId]) }.onFailure(call.output::completeExceptionally)
        }
    }

    @Synchronized
    private fun removeWaitingCalls(userIds: List<UUID>): List<Call> =
        waitingCalls.filter { it.userId in userIds }.onEach(waitingCalls::remove)

    @Synchronized
    private fun finishGroup(group: List<Call>) {
        runningGroupCount -= 1
        for (call in group) runningUserIds.remove(call.userId)
        startGroups()
    }
}
