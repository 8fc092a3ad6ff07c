package homebasis.database

import io.kotest.assertions.throwables.shouldThrow
import io.kotest.core.spec.style.FunSpec
import io.kotest.matchers.shouldBe
import java.util.UUID
import java.util.concurrent.ExecutionException

/** An input such as "a2" belongs to account "a". Its output is "A2", unless it contains "skip" or "fail". */
private class TestBatcher(maxRunningGroups: Int = 1, maxGroupSize: Int = 10) {
    private val tasks = ArrayDeque<Runnable>()
    val groups = mutableListOf<List<String>>()

    private val batcher = AccountBatcher<String, String>(tasks::addLast, maxRunningGroups, maxGroupSize) { inputs ->
        groups.add(inputs)
        check(inputs.none { "fail" in it })
        inputs.filter { "skip" !in it }.associate { getUserId(it) to it.uppercase() }
    }

    fun submitCalls(vararg inputs: String) = inputs.map { batcher.submitCall(getUserId(it), it) }

    fun countRunningGroups() = tasks.size

    fun runAllGroups() {
        while (tasks.isNotEmpty()) tasks.removeFirst().run()
    }

    private fun getUserId(input: String) = UUID(0, input.first().code.toLong())
}

class AccountBatcherTest : FunSpec({
    test("calls that arrive while a group is running form the next group") {
        val batcher = TestBatcher()
        batcher.submitCalls("a", "b", "c")
        batcher.runAllGroups()
        batcher.groups shouldBe listOf(listOf("a"), listOf("b", "c"))
    }

    test("a group has at most maxGroupSize calls") {
        val batcher = TestBatcher(maxGroupSize = 2)
        batcher.submitCalls("a", "b", "c", "d")
        batcher.runAllGroups()
        batcher.groups shouldBe listOf(listOf("a"), listOf("b", "c"), listOf("d"))
    }

    test("the calls of one account run in separate groups, in arrival order") {
        val batcher = TestBatcher()
        batcher.submitCalls("a1", "b1", "b2", "a2")
        batcher.runAllGroups()
        batcher.groups shouldBe listOf(listOf("a1"), listOf("b1", "a2"), listOf("b2"))
    }

    test("an account is never in two running groups") {
        val batcher = TestBatcher(maxRunningGroups = 3)
        batcher.submitCalls("a1", "a2", "b1")
        batcher.countRunningGroups() shouldBe 2
    }

    test("each call gets its own output, or null if there is none") {
        val batcher = TestBatcher()
        val outputs = batcher.submitCalls("a1", "b1", "c skip", "a2")
        batcher.runAllGroups()
        outputs.map { it.get() } shouldBe listOf("A1", "B1", null, "A2")
    }

    test("an exception fails every call of its group") {
        val batcher = TestBatcher()
        val outputs = batcher.submitCalls("a", "b fail", "c")
        batcher.runAllGroups()
        outputs.drop(1).forEach { shouldThrow<ExecutionException> { it.get() } }
    }

    test("an exception fails the waiting calls of its own accounts only") {
        val batcher = TestBatcher()
        val outputs = batcher.submitCalls("a fail", "a2", "b")
        batcher.runAllGroups()
        outputs.map { it.isCompletedExceptionally } shouldBe listOf(true, true, false)
    }

    test("a call that is submitted after its account's group failed succeeds") {
        val batcher = TestBatcher()
        batcher.submitCalls("a fail")
        batcher.runAllGroups()

        val outputs = batcher.submitCalls("a2")
        batcher.runAllGroups()

        outputs.single().get() shouldBe "A2"
    }
})
